/* global print */
// Runs inside Hermes: Jest's own `expect`, under the few globals that the pure rules' tests use.
import { expect } from 'expect';

// Every phone's Hermes has this, but the newest VM that is published for a computer does not.
for (const { prototype } of [Array, String]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

const tests = [];
let scope = { titles: [], hooks: [] };

function describe(title, declare) {
  const outer = scope;
  scope = { titles: [...outer.titles, title], hooks: [...outer.hooks] };
  try {
    declare();
  } catch (error) {
    test('could not be loaded', () => Promise.reject(error));
  }
  scope = outer;
}

function test(title, run) {
  tests.push({ name: [...scope.titles, title].join(' › '), hooks: scope.hooks, run });
}

for (const declare of [describe, test]) {
  declare.each = (rows) => (title, run) => {
    const isTable = rows.every(Array.isArray);
    rows.forEach((row, index) =>
      declare(`${title} (row ${index + 1})`, () => (isTable ? run(...row) : run(row))),
    );
  };
}

const beforeEach = (hook) => scope.hooks.push(hook);

Object.assign(globalThis, { describe, test, beforeEach, expect });

const files = require.context('../../src/utils', true, /^\.\/(domain|i18n)\/.*\.test\.ts$/);
files.keys().forEach((file) => describe(file, () => files(file)));

async function runAll() {
  let failed = 0;
  for (const { name, hooks, run } of tests) {
    try {
      for (const step of [...hooks, run]) await step();
    } catch (error) {
      failed += 1;
      print(`FAIL ${name}\n${error}\n`);
    }
  }
  print(`${tests.length - failed} passed, ${failed} failed`);
}

runAll();
