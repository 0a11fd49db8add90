/** A problem with the machine's setup. Commands print its message without a stack trace. */
export class SetupError extends Error {}
