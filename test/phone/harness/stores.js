// zustand's own recipe: each test starts as a new process would.
const mockStores = [];

jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  const create = (initialState) => {
    mockStores.push(zustand.create(initialState));
    return mockStores.at(-1);
  };
  return { ...zustand, create };
});

export const resetStores = () =>
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
