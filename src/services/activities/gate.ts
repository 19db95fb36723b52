import { readDigits } from '../numbers/parse';
import { type Random, sample } from '../numbers/random';
import { countFrom } from '../numbers/range';
import { askProduct } from '../text/grownUpsText';

export interface GateQuestion {
  words: string;
  answer: number;
}

/** 20 is left out because multiplying by it is too easy. */
const GATE_NUMBERS = countFrom(12, 29).filter((n) => n !== 20);

/** A new question, whose answer is not that of the `previous` one. */
export function askGateQuestion(random: Random, previous?: GateQuestion): GateQuestion {
  const a = sample(GATE_NUMBERS, random);
  const partners = GATE_NUMBERS.filter((n) => a * n !== previous?.answer);
  const b = sample(partners, random);
  return { words: askProduct(a, b), answer: a * b };
}

export function opensGate(question: GateQuestion, typed: string): boolean {
  return readDigits(typed) === question.answer;
}
