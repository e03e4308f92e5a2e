import { format } from 'node:util';

let errorMessages: string[] = [];

beforeEach(() => {
  errorMessages = [];
  jest.spyOn(console, 'error').mockImplementation((...values: unknown[]) => {
    errorMessages.push(format(...values));
  });
});

afterEach(() => {
  expect(errorMessages).toEqual([]);
});
