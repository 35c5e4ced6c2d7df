import type { StructurePart } from '@/domain/feedback';

import { createCuePattern } from './cues';

export interface StructureSignals {
  /** Where in the answer the part can occur, as shares of its length. */
  range: readonly [from: number, to: number];
  cuePattern: RegExp;
  examples: string[];
}

const OPENING = [0, 0.4] as const;
const FIRST_PART = [0, 0.7] as const;
const ANYWHERE = [0, 1] as const;
const CLOSING = [0.65, 1] as const;

const PAST_VERB =
  '(\\w{2,}[^e ]ed|became|began|brought|built|came|chose|did|drove|found|gave|got|grew|kept|led|made|met|put|ran|rang|said|sat|sent|set|spent|spoke|taught|told|took|went|won|wrote)';
const NUMBER =
  '(two|three|four|five|six|seven|eight|nine|ten|twelve|\\w+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|[mb]illion|half|\\d+)';
const PAST_TIME =
  '(last|one|that|this past|first|second|final|freshman|sophomore|junior|senior) (year|summer|winter|spring|semester|term|month|time|job)|ago|when i (was|first)|(in|at|during|on) my \\w+';

export const STRUCTURE_SIGNALS: Record<StructurePart, StructureSignals> = {
  situation: {
    range: OPENING,
    cuePattern: createCuePattern(
      PAST_TIME,
      '(i|it|there) was|(we|there) were|(i|we) had',
      PAST_VERB,
    ),
    examples: [
      'last year I was working at a company and we had a problem',
      'when I was at university there were four of us on a project',
      'a couple of years ago one of our customers came to us',
    ],
  },
  task: {
    range: FIRST_PART,
    cuePattern: createCuePattern(
      '(had|needed|wanted|asked|supposed|trying|going) to|(i|we) (had to|needed)',
      '(job|task|goal|aim|role|target|challenge) was|responsible|in charge|(up|down) to me',
    ),
    examples: [
      'my job was to get it fixed before the deadline',
      'I was responsible for it so I had to find a way',
      'our goal was to finish it and I was asked to make that happen',
    ],
  },
  action: {
    range: ANYWHERE,
    cuePattern: createCuePattern(`i (just |also |then |\\w+ly )?${PAST_VERB}`),
    examples: [
      'so I went and talked to them and suggested a plan',
      'I called everyone, set up a meeting and made a list',
      'then I went through it all, worked out what was wrong and changed it',
    ],
  },
  result: {
    range: CLOSING,
    cuePattern: createCuePattern(
      'in the end|ended up|result|outcome|turned out|worked out|eventually|finally|after that|since|now',
      'learn(ed|t)|taught me|reali[sz]ed|per ?cent|on time|success\\w*|went \\w* ?well|won|saved|finished|agreed',
    ),
    examples: [
      'in the end it went really well and we finished on time',
      'as a result the numbers went up by twenty percent',
      'they were very happy with it and we still do it that way',
      'I learned a lot from that experience',
    ],
  },
  assessment: {
    range: OPENING,
    cuePattern: createCuePattern(
      'first|(start|begin) by|(find|work|figure) out|understand|assess|check|listen\\w*|look(ing)? (at|into)|ask|make sure|want to know',
    ),
    examples: [
      'first I would find out what is really going on',
      "I'd ask some questions and listen to understand why",
      "I'd check the facts and see how serious it is",
    ],
  },
  steps: {
    range: ANYWHERE,
    cuePattern: createCuePattern(
      'then|next|after that|(straight|right) away|immediately',
      'tell|call|ring|email|offer|suggest|explain|apologi[sz]e|(talk|speak|go) to|ask|say|agree|report',
    ),
    examples: [
      'then I would talk to them and explain the options',
      "I'd call my manager straight away and suggest a plan",
      "next I'd offer to help and we'd agree who does what",
    ],
  },
  reasoning: {
    range: ANYWHERE,
    cuePattern: createCuePattern(
      "because|since|otherwise|so that|that way|reason|rather|better to|(don't|wouldn't) want",
    ),
    examples: [
      'because otherwise it would only get worse and we could lose their trust',
      'the reason is that it is better to be honest early than to take that risk',
    ],
  },
  followUp: {
    range: CLOSING,
    cuePattern: createCuePattern(
      'afterwards?|later|follow(ing)? up|check (in|back|it|that)|again|future|next (day|time|week|year)|after a|keep an eye|see (how|if)|review|monitor|prevent',
    ),
    examples: [
      'afterwards I would follow up to check that it worked',
      "a week later I'd see how things are going",
      "I'd look at what happened so that it doesn't happen again",
    ],
  },
  definition: {
    range: OPENING,
    cuePattern: createCuePattern(
      "(is|it's|are|they're) (an?|the|when|basically|just|like|about)|means|refers to|defined?|the (idea|difference|goal)",
    ),
    examples: [
      'it is basically a way of doing something',
      'the term means that one thing is a kind of another',
      'the main idea is the difference between the two',
    ],
  },
  mechanism: {
    range: ANYWHERE,
    cuePattern: createCuePattern(
      'then|first|by \\w+ing|(and|so|when|if) (you|it)|uses|works|each|because|which means',
    ),
    examples: [
      'the way it works is you take each one and then compare it with the next',
      'first you calculate it, then you check it and then you repeat the process',
      'when one goes up it causes the other to change',
    ],
  },
  example: {
    range: ANYWHERE,
    cuePattern: createCuePattern(
      'for (example|instance)|example|instance|such as|say|imagine|suppose|like (an?|in|when|if)|so (if|for|with)',
      `(i|we) (once )?(had|${PAST_VERB})`,
    ),
    examples: [
      'for example imagine a shop with a hundred customers',
      'we had a case like that at my last job',
    ],
  },
  tradeOff: {
    range: [0.4, 1],
    cuePattern: createCuePattern(
      'trade ?offs?|down ?sides?|drawbacks?|disadvantages?|limitations?|however|other hand|whereas|but',
      '(catch|cost|trouble|problem|risk) is|slow(er)?|expensive|worse',
    ),
    examples: [
      'the downside is that it is slower and costs more',
      'on the other hand there is a risk that it goes wrong',
    ],
  },
  approach: {
    range: OPENING,
    cuePattern: createCuePattern(
      "start|break|split|approach|(work|figure) (out|from)|how (many|much)|number of|i'll|first",
    ),
    examples: [
      "I'll break this down into a few steps",
      "I'd start with how many people there are and then work out how much each one uses",
    ],
  },
  assumptions: {
    range: FIRST_PART,
    cuePattern: createCuePattern(
      "assum\\w+|suppose|reckon|let's say|call it|on average",
      `(say|about|maybe|roughly|around|like) (a |one )?${NUMBER}`,
    ),
    examples: [
      "let's assume there are about ten million people",
      'say that one in five does it twice a week on average',
    ],
  },
  calculation: {
    range: [0.25, 1],
    cuePattern: createCuePattern(
      'times|multipl\\w+|divid\\w+|plus|equals',
      `(that's|gives|get|makes|so|is|it's) (us |you )?(about )?(a |one )?${NUMBER}`,
    ),
    examples: [
      'two hundred times fifty gives ten thousand a day',
      "divide that by twelve and that's about four hundred each",
    ],
  },
  conclusion: {
    range: CLOSING,
    cuePattern: createCuePattern(
      'answer|estimate|total|overall|comes (out|to)|seems|sounds|feels|sanity|reasonable|sensible',
      `(roughly|around|about|under|over) (a |one )?${NUMBER}`,
    ),
    examples: [
      'so my final answer is roughly three million',
      'that comes to about five hundred thousand in total, which seems reasonable',
    ],
  },
  mainPoint: {
    range: OPENING,
    cuePattern: createCuePattern("i|i'm|i've|i'd|my|for me|because"),
    examples: [
      'I think the most important thing for me is this',
      "I'm someone who really cares about my work",
      "I'm a student and my main interest is this subject",
    ],
  },
  evidence: {
    range: ANYWHERE,
    cuePattern: createCuePattern(
      'for (example|instance)',
      PAST_TIME,
      `(i|i've|we) (once |also )?(was|had|done|${PAST_VERB})`,
      `${NUMBER} (years|months)`,
    ),
    examples: [
      'for example in my last job I worked on a big project',
      'last year I did an internship where I built something new',
      'I spent three years doing that and it went well',
    ],
  },
  outlook: {
    range: CLOSING,
    cuePattern: createCuePattern(
      "(i'd|would) (like|love|want|bring|be)|(want|hope|hoping|plan|planning|keen|excited) to|looking (for|to|forward)",
      "future|next|eventually|one day|career|this (job|role|position)|your (company|team)|here|i'll",
    ),
    examples: [
      "in the future I'd like to take that further",
      "that's why I want this job and what I would bring to your team",
      "now I'm looking for the next step in my career",
    ],
  },
};
