require('@babel/register');

const fs = require('node:fs');

const { compileLexicon } = require('./compileLexicon');
const { LEXICON_PATH, readLexiconSources } = require('./lexiconSources');

const lexicon = compileLexicon(readLexiconSources());
fs.writeFileSync(LEXICON_PATH, `${JSON.stringify(lexicon, null, 2)}\n`);
console.log(
  `Wrote ${lexicon.words.split(' ').length} words to ${LEXICON_PATH}`,
);
