/** Runs `task` once the next frame is on screen, and returns a function that cancels it. */
export function runAfterPaint(task: () => void): () => void {
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(task)));
  return () => cancelAnimationFrame(frame);
}
