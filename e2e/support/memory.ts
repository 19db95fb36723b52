/** The browser's own holdings, and machine code, which grows for as long as functions warm up. */
const NOT_DATA = ['code', 'native', 'hidden', 'synthetic', 'object shape'];

/** The bytes of JavaScript data that the page still holds after a garbage collection. */
export async function heldBytes({ page, cdp }) {
  // The app's last job after a paint still holds the screen that was just left.
  await page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestIdleCallback(done)))
  );
  const chunks = [];
  const gather = ({ chunk }) => chunks.push(chunk);
  cdp.on('HeapProfiler.addHeapSnapshotChunk', gather);
  await cdp.send('HeapProfiler.takeHeapSnapshot');
  cdp.off('HeapProfiler.addHeapSnapshotChunk', gather);

  const { snapshot, nodes } = JSON.parse(chunks.join(''));
  const { node_fields: fields, node_types: types } = snapshot.meta;
  const size = fields.indexOf('self_size');
  let bytes = 0;
  for (let node = 0; node < nodes.length; node += fields.length) {
    if (!NOT_DATA.includes(types[0][nodes[node]])) bytes += nodes[node + size];
  }
  return bytes;
}
