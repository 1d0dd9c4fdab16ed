/** Ends the current JavaScript task, so touches and rendering run between batches of work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
