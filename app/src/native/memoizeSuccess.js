/** Returns a function that shares the first result of `load` that is not a rejection. */
export function memoizeSuccess(load) {
  let promise = null;
  const loadOrReset = async parameter => {
    try {
      return await Promise.resolve(parameter).then(load);
    } catch (error) {
      promise = null;
      throw error;
    }
  };
  return parameter => (promise ??= loadOrReset(parameter));
}
