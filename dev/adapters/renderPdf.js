// A browser writes a PDF only through its print dialog, so the preview draws the
// page as an image and wraps that in a PDF. A phone's PDF has selectable text.

const A4_POINTS = { width: 595, height: 842 };
const A4_CSS_PIXELS = { width: 794, height: 1123 };
const IMAGE_PIXELS = { width: 1985, height: 2808 };

async function renderJpeg(html) {
  const page = new DOMParser().parseFromString(html, 'text/html');
  const xhtml = new XMLSerializer().serializeToString(page.documentElement);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${A4_CSS_PIXELS.width}" height="${A4_CSS_PIXELS.height}" style="background: white">
      <foreignObject width="100%" height="100%">${xhtml}</foreignObject>
    </svg>`,
  )}`;
  await image.decode();

  const { width, height } = IMAGE_PIXELS;
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}

function createStream(dictionaryEntries, data) {
  return new Blob([
    `<< ${dictionaryEntries} /Length ${data.size} >>\nstream\n`,
    data,
    '\nendstream',
  ]);
}

/** Numbers `objects` from 1; the first is the catalog. */
function serializePdf(objects) {
  const parts = ['%PDF-1.4\n'];
  const getOffset = () => String(new Blob(parts).size);
  const xrefEntries = ['0000000000 65535 f \n'];

  objects.forEach((object, index) => {
    xrefEntries.push(`${getOffset().padStart(10, '0')} 00000 n \n`);
    parts.push(`${index + 1} 0 obj\n`, object, '\nendobj\n');
  });
  parts.push(
    `xref\n0 ${xrefEntries.length}\n${xrefEntries.join('')}`,
    `trailer\n<< /Size ${xrefEntries.length} /Root 1 0 R >>\n`,
    `startxref\n${getOffset()}\n%%EOF\n`,
  );
  return new Blob(parts, { type: 'application/pdf' });
}

export async function renderPdf(html) {
  const { width, height } = A4_POINTS;
  return serializePdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents 4 0 R /Resources << /XObject << /Sheet 5 0 R >> >> >>`,
    createStream('', new Blob([`${width} 0 0 ${height} 0 0 cm /Sheet Do`])),
    createStream(
      `/Type /XObject /Subtype /Image /Width ${IMAGE_PIXELS.width} /Height ${IMAGE_PIXELS.height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
      await renderJpeg(html),
    ),
  ]);
}
