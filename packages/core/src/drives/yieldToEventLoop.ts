/**
 * Awaited between the steps of a long computation, so that frames and alerts are handled meanwhile.
 * It is called after every step, however short, and may resolve at once when little time has passed.
 */
export type YieldToEventLoop = () => Promise<void>;
