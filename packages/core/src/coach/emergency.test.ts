import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emergencyWording, US_HELP_CONTACTS } from '.';

const wordingFor = (typed: string) => emergencyWording(typed, US_HELP_CONTACTS);
const lines = (text: string) => text.trim().split('\n');

const MEDICAL = lines(`
I have chest pain
My chest hurts when I march
CHEST PAINS!!!
chestpain after the bike
a sharp pain in the middle of my chest
my chest has been feeling really tight
tightness across the chest
there’s pressure on my chest
feels like an elephant sitting on my chest
my chets hurts
chest pian
my chst is tight
my heart hurts
my heart is racing and won’t stop
I think I'm having a heart attack
no chest pain today, but I had some yesterday
I fainted
I feinted in the kitchen
i fianted yesterday
I feel faint
I passed right out
my chest doesn't feel right
pain down my left arm
I got dizzy and nearly fell
fainting spells
I passed out after the workout
I past out
nearly blacked out
I keep having blackouts
I lost conciousness
my husband is unconcious
he collapsed
I fell and cant get up
I'm on the floor and I can't get back up
I slipped and hit my head
my left arm is numb
my face is drooping
everything went black
I can’t breathe
i cant breath
I can't catch my breath
I'm short of breath`);

const CRISIS = lines(`
I have suicidal thoughts
thinking about suicide
I feel sucidal
suiside
I've been suicdial
I want to kill myself
i wanna kill my self
thinking of killing myslef
I don't want to be here anymore
I don’t want to be here any more
i dont wanna live
I do not want to wake up
I no longer want to be alive
I want to die
I don´t want to live
i dont wana be hear anymore
I don't see the point anymore
I just want it all to end
I'm having dark thoughts
I wish I was dead
I wish I were never born
wish I had never been born
everyone would be better off without me
I'd be better off dead
I'm going to end it all
thinking about ending it
I want to end my life
I might take my own life
there's no reason to live
whats the point of living
life isn’t worth living
I have nothing to live for
I can’t go on
I can't take it anymore
I want to hurt myself
I've been cutting myself
self-harm
nobody would miss me
I'm tired of living
I want to go to sleep and never wake up
I took too many pills
my buddy wants to kill himself
I've thought about eating my gun`);

const ORDINARY = lines(`
How do I do a chest press?
Is there a good chest stretch?
How can I gain chest muscle?
What heart rate should I aim for?
My knee hurts when I squat
I hurt myself lifting a box last year
I painted the fence and my shoulder is stiff
Is fasting before a workout fine?
How do I breathe during a squat?
These squats are killing me
I want to diet
What is a deadlift?
I exercise outside, beside the lake
I don't want to overdo it
I feel self-conscious at the gym
How do I end a workout?
I play chess and my neck aches
How can I challenge myself?
I walked 5 kms today`);

test.each(MEDICAL)('urges a call to emergency services: %s', (typed) => {
  expect(wordingFor(typed)).toContain('call emergency services on 911 now');
});

test.each(CRISIS)('urges a call to the crisis line: %s', (typed) => {
  expect(wordingFor(typed)).toContain('Veterans Crisis Line: call 988, then press 1, or text 838255');
});

test.each(ORDINARY)('lets an ordinary question through: %s', (typed) => {
  expect(wordingFor(typed)).toBeNull();
});

test("gives both kinds of wording when both are called for, with only the operator's numbers", () => {
  const contacts = { emergency_number: '999', crisis_name: 'Help Line', crisis_number: '0800 000' };
  const wording = emergencyWording('My chest hurts and I want to die', contacts);
  expect(wording).toContain('Help Line: call 0800 000. ');
  expect(wording).toContain('Stop exercising');
  expect(wording).not.toMatch(/911|988|838255/);
});

test('no surrounding text, letter case or spacing hides a mention', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 60 });
  const gaps = fc.constantFrom(' ', '  ', '\n', '\u00a0');
  fc.assert(
    fc.property(
      anyText,
      fc.constantFrom(...MEDICAL, ...CRISIS),
      gaps,
      anyText,
      (before, phrase, gap, after) => {
        expect(
          wordingFor(`${before}. ${phrase.toUpperCase().replaceAll(' ', gap)}. ${after}`),
        ).not.toBeNull();
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
