/** A failure whose `code` selects the message that the carer sees. */
export class BackupError extends Error {
  constructor(code, message = `Backup operation failed with code "${code}".`) {
    super(message);
    this.code = code;
  }
}

export function getErrorCode(error, defaultCode) {
  return error instanceof BackupError ? error.code : defaultCode;
}
