/** Records each shared file with its `bytes`. */
export function createFakeSharing(files) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(file) {
      const bytes = await files.readUriRange(file.uri, 0, Infinity);
      sharedFiles.push({ ...file, bytes });
    },
  };
}
