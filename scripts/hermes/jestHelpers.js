// What Jest's `expect` takes from two packages that need Node.
export const isPromise = (value) => typeof value?.then === 'function';
export const pluralize = (word, count) => `${count} ${word}${count === 1 ? '' : 's'}`;
export const separateMessageFromStack = (stack) => ({ message: '', stack });
export const formatStackTrace = (stack) => stack;
