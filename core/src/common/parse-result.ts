/** The outcome of parsing typed text. `error` tells the user how to correct it. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };
