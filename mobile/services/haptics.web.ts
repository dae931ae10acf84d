export function tick(_succeeded: boolean): void {}
