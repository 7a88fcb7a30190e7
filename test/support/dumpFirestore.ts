/** Returns the path and data of every document, subcollections included, as one string. */
export async function dumpFirestore(parent) {
  const dumpDocument = async (reference) => {
    const snapshot = await reference.get();
    const line = snapshot.exists ? `${reference.path} ${JSON.stringify(snapshot.data())}\n` : '';
    return line + (await dumpFirestore(reference));
  };
  let dump = '';
  for (const collection of await parent.listCollections()) {
    dump += (await Promise.all((await collection.listDocuments()).map(dumpDocument))).join('');
  }
  return dump;
}
