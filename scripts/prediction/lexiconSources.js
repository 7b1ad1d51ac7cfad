const fs = require('node:fs');
const path = require('node:path');

const LEXICON_DIRECTORY = path.join(__dirname, '../../src/data/lexicon');
const LEXICON_PATH = path.join(LEXICON_DIRECTORY, 'lexicon.json');

function readLines(relativePath) {
  return fs
    .readFileSync(path.join(LEXICON_DIRECTORY, relativePath), 'utf8')
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');
}

function readDirectoryLines(directory) {
  return fs
    .readdirSync(path.join(LEXICON_DIRECTORY, directory))
    .filter(fileName => fileName.endsWith('.txt'))
    .sort()
    .flatMap(fileName => readLines(path.join(directory, fileName)));
}

function splitWords(lines) {
  return lines.flatMap(line => line.split(/\s+/));
}

/** Parses "word: follower follower" into [word, follower] pairs. */
function parsePairs(line) {
  const [word, ...followers] = line.split(/[:\s]+/);
  return followers.map(follower => [word, follower]);
}

function readLexiconSources() {
  return {
    sentences: readDirectoryLines('sentences'),
    pairs: readDirectoryLines('pairs').flatMap(parsePairs),
    vocabularyWords: splitWords(readDirectoryLines('vocabulary')),
    generalWords: splitWords(readLines('generalWords.txt')),
  };
}

module.exports = { LEXICON_PATH, readLexiconSources };
