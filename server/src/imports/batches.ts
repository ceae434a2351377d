const DEFAULT_BATCH_SIZE = 2000;

/** Groups a stream into arrays, so that one SQL statement can insert many rows. */
export async function* readBatches<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
  batchSize = DEFAULT_BATCH_SIZE,
): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length === batchSize) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
