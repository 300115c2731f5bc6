declare function setTimeout(callback: () => void, delayMs: number): unknown;

const CHUNK_SIZE = 500;

export type ProgressListener = (fraction: number) => void;

/** Lets the screen render and handle touches. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export async function forEachInChunks<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    if (startIndex > 0) {
      onProgress?.(startIndex / items.length);
      await yieldToEventLoop();
    }
    items
      .slice(startIndex, startIndex + CHUNK_SIZE)
      .forEach((item, index) => visitItem(item, startIndex + index));
  }
}
