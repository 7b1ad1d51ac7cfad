/** Wraps `content` in the root element that the files in drawings/ also use. */
function createSvgDocument(content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96" fill="none" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
}

module.exports = { createSvgDocument };
