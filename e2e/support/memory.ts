/** The browser's own holdings, and machine code, which grows for as long as functions warm up. */
const NOT_DATA = ['code', 'native', 'hidden', 'synthetic', 'object shape'];

/** Gesture Handler's web build keeps a list in each of these maps for every gesture ever made. */
const GESTURE_MAPS = ['waitForRelations', 'simultaneousRelations', 'blocksHandlersRelations'];

/** Unpacks a V8 heap snapshot's flat arrays. */
function readNodes({ snapshot: { meta }, nodes, edges, strings }) {
  const [nodeWidth, edgeWidth] = [meta.node_fields.length, meta.edge_fields.length];
  const [size, edgeCount] = ['self_size', 'edge_count'].map((name) =>
    meta.node_fields.indexOf(name)
  );
  let nextEdge = 0;
  return Array.from({ length: nodes.length / nodeWidth }, (_, index) => {
    const at = index * nodeWidth;
    const links = Array.from({ length: nodes[at + edgeCount] }, () => {
      const [type, name, to] = edges.slice(nextEdge, (nextEdge += edgeWidth));
      const numbered = ['element', 'hidden'].includes(meta.edge_types[0][type]);
      return { name: numbered ? name : strings[name], to: to / nodeWidth };
    });
    return { type: meta.node_types[0][nodes[at]], bytes: nodes[at + size], links };
  });
}

/** The tables of GESTURE_MAPS, and the lists in them. */
function keptForGestures(nodes) {
  const follow = (from, isWanted) =>
    from.flatMap(({ links }) => links.filter(isWanted).map(({ to }) => nodes[to]));
  const maps = follow(nodes, ({ name }) => GESTURE_MAPS.includes(name));
  const tables = follow(maps, ({ name }) => name === 'table');
  return new Set([...tables, ...follow(tables, () => true)]);
}

/** The bytes of JavaScript data still held after a garbage collection, less GESTURE_MAPS. */
export async function heldBytes({ page, cdp }) {
  // The app's last job after a paint still holds the screen that was just left.
  // Without a timeout, Chromium can hold an idle callback until it next draws.
  await page.evaluate(
    () =>
      new Promise((done) =>
        requestAnimationFrame(() => requestIdleCallback(done, { timeout: 1000 }))
      )
  );
  const chunks = [];
  const gather = ({ chunk }) => chunks.push(chunk);
  cdp.on('HeapProfiler.addHeapSnapshotChunk', gather);
  await cdp.send('HeapProfiler.takeHeapSnapshot');
  cdp.off('HeapProfiler.addHeapSnapshotChunk', gather);

  const nodes = readNodes(JSON.parse(chunks.join('')));
  const notOurs = keptForGestures(nodes);
  return nodes
    .filter((node) => !NOT_DATA.includes(node.type) && !notOurs.has(node))
    .reduce((sum, { bytes }) => sum + bytes, 0);
}
