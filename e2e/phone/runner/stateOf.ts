/** State that a module keeps for each phone, launch or view, made on first use. */
export function stateOf<Owner extends object, State>(
  create: (owner: Owner) => State
): (owner: Owner) => State {
  const states = new WeakMap<Owner, State>();
  return (owner) => {
    if (!states.has(owner)) states.set(owner, create(owner));
    return states.get(owner) as State;
  };
}
