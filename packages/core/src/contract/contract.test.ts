import { expect, test } from 'vitest';
import {
  cleanCode,
  codeProblem,
  emailProblem,
  instructionSteps,
  TEXT_RULES,
  textProblem,
  wholeMinutes,
} from '.';

test('length counts code points, so 500 emoji fit a comment and 501 do not', () => {
  expect(textProblem(TEXT_RULES.comment, '💪'.repeat(500))).toBeNull();
  expect(textProblem(TEXT_RULES.comment, '💪'.repeat(501))).toBe('Comment can have at most 500 characters.');
});

test.each(['', ' \n\t', '\u00A0', '\u200B\u200B'])('%j is an empty post', (body) => {
  expect(textProblem(TEXT_RULES.post, body)).toBe("Post can't be empty.");
});

test.each(['a\0b', 'half \uD83D'])('%j cannot be stored', (body) => {
  expect(textProblem(TEXT_RULES.post, body)).toBe("Post has a character that can't be saved.");
});

test.each([' 012345', '012 345', '012-345', '012–345\n'])('the pasted code %j keeps its zero', (typed) => {
  expect(codeProblem(typed)).toBeNull();
  expect(cleanCode(typed)).toBe('012345');
});

test('an address may have capitals and outer spaces, but is one address', () => {
  expect(emailProblem(" Pat.O'Neil+fit@Example.com ")).toBeNull();
  for (const typed of ['pat', 'pat@example', 'a@example.com,b@example.com', 'a@example.com\nBcc: b']) {
    expect(emailProblem(typed), typed).not.toBeNull();
  }
});

test('minutes round half up and are never zero', () => {
  expect([5, 89, 90, 540].map(wholeMinutes)).toEqual([1, 1, 2, 9]);
});

test('steps lose the numbers and blank lines that a curator typed', () => {
  expect(instructionSteps('1. Sit tall.\r\n\r\n2) Lift.\r\n3 times is enough.')).toEqual([
    'Sit tall.',
    'Lift.',
    '3 times is enough.',
  ]);
});
