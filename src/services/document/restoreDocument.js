/** One document write decides a restore, so a rejection has changed nothing. */
export async function restoreDocument(
  { documentStore, phraseLibrary },
  updater,
) {
  await documentStore.commit(updater);
  documentStore.dismissNotice();
  await phraseLibrary.deleteOrphanMedia();
}
