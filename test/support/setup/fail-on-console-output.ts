import { format } from 'node:util';

let messages: string[] = [];

beforeEach(() => {
  messages = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...values: unknown[]) => {
      messages.push(`console.${level}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  expect(messages).toEqual([]);
});
