/** A reason not to start that the operator can mend. Its message is printed alone, on one line. */
export class StartError extends Error {}
