import { type Joint, JOINTS } from './exercises.js';

const JOINT_TERMS: Record<Joint, RegExp> = {
  neck: /\b(neck|whiplash|cervical (spine|disc))\b/,
  shoulder: /\b(shoulders?|rotator cuff)\b/,
  elbow: /\belbows?\b/,
  wrist: /\b(wrists?|carpal tunnel)\b/,
  lower_back:
    /\b((lower|low|my|bad|sore|stiff|tight|weak)[ -]back|back ?(pain|aches?|injury|problems?|issues?|surgery|spasms?|hurts?|is|gets)|lumbar|sciatica|scoliosis|dis[ck]s?|spine)\b|^back$/,
  hip: /\b(hips?|pelvic girdle|sacroiliac|si joint|groin)\b/,
  knee: /\b(knees?|kneecaps?|acl|mcl|meniscus|patella\w*)\b/,
  ankle: /\b(ankles?|achilles|plantar|foot|feet)\b/,
};

const CLAUSE_SEPARATOR = /[.,;\n]|\b(?:but|though|except|just|only)\b/;
/** A clause that denies a complaint. "No lunges because of my knee" is not one. */
const DENIAL =
  /^no (\w+ ){0,4}(pain|problems?|issues?|injury|injuries|trouble)$|\b(is|are) (fine|ok|okay|good)( now)?$/;

/** The joints that the free text `note` names as sore. It prefers a false match to a miss, since a coach reviews it. */
export function findMentionedJoints(note: string): Joint[] {
  const clauses = note
    .toLowerCase()
    .split(CLAUSE_SEPARATOR)
    .map((clause) => clause.trim())
    .filter((clause) => !DENIAL.test(clause));
  const phrases = clauses.flatMap((clause) => clause.split(/ and | ?[&/] ?/));
  return JOINTS.filter((joint) => phrases.some((phrase) => JOINT_TERMS[joint].test(phrase)));
}
