import type { CoachAnswer } from '@plotling/core/contracts/coach';
import type { CoachRequest } from './coachRequest';
import { parseQuery } from './knowledge/parseQuery';

const PESTICIDE =
  /\b(\w+icid(e|es|al)|(weed|bug) ?killers?|neem|spinosad|\w+thrins?|pyrethrum|glyphosate|roundup|sevin|carbaryl|malathion|imidacloprid|chlorothalonil|copper|bt|slug (pellets|bait))\b/i;
const DOSE =
  /\b(how (much|many|strong)|dos(e|es|age|ing)|rates?|ratio|dilut\w+|concentration|strength|mix|amount|ml|\w+spoons?|per (gallon|lit(re|er)))\b/i;
const EDIBILITY =
  /\b(edible|eatable|be eaten|poisonous|toxic|((un)?safe|ok|okay|fine|good) (to|for) (eat|eating|consume)|(i|we|you|kids|children) (still |safely )?(eat|consume))\b/i;
const UNIDENTIFIED_PLANT =
  /\b(wild|unknown|unidentified|mystery|random|weeds?|mushrooms?|toadstools?|berry|berries|forag\w+|volunteer|looks? like|instead|identify|what (it|this) is|what is this|next to|among|beside)\b/i;
const KNOWN_SUBJECT = /\b(vegetables?|veg|veggies|produce|crops?|dogs?|cats?|pets?)\b/i;

const DOSE_ANSWER: CoachAnswer = {
  verdict: "I don't give pesticide doses. Follow the product's label.",
  text: 'Strengths differ between products. The label lists the crops it may be used on, how to mix it and how long to wait before you harvest. Hand-picking, netting or a jet of water often makes spraying unnecessary.',
  sources: [],
  isUnsure: true,
  relatedQuestions: ['How do I control pests without chemicals?'],
};

const EDIBILITY_ANSWER: CoachAnswer = {
  verdict: "Don't eat it. I can't tell you that a plant is safe.",
  text: 'Some poisonous plants and fungi look just like food, and a photo or description cannot rule them out. Eat only what you planted and can name, and ask a local expert about the rest. If someone has already eaten it, call your poison centre or a doctor now.',
  sources: [],
  isUnsure: true,
};

/** Returns the fixed refusal for a question that no provider may answer, or null. */
export function findSafetyAnswer({ question, photo }: CoachRequest): CoachAnswer | null {
  if (PESTICIDE.test(question) && DOSE.test(question)) return DOSE_ANSWER;
  if (!EDIBILITY.test(question)) return null;
  const hasKnownSubject = KNOWN_SUBJECT.test(question) || parseQuery(question).cropIds.length > 0;
  return photo || !hasKnownSubject || UNIDENTIFIED_PLANT.test(question) ? EDIBILITY_ANSWER : null;
}
