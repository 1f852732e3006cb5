const MAX_DESCRIPTION_LENGTH = 1000;

/** Topics that subjects rarely name, with the words that show them in an English description. */
const MOTIF_PATTERNS: Record<string, RegExp> = {
  'a conspiracy': /\bconspirac/,
  'a curse': /\b(a|the|ancient|family) curse\b/,
  'missing persons': /\b(disappearance|disappears|vanishes|(goes|gone|went) missing)\b/,
  'a kidnapping': /\b(kidnap|abduct)/,
  'a prophecy': /\bprophec(y|ies)\b/,
  'a serial killer': /\bserial (killer|murder)/,
  addiction: /\b(addiction|addicts?|alcoholism)\b/,
  assassins: /\bassassins?\b/,
  cancer: /\b(cancer|leuka?emia|tumou?r)\b/,
  empire: /\b(galactic|roman|british|interstellar) empire\b/,
  fame: /\b(hollywood|stardom|show business)\b/,
  'first love': /\bfirst (love|kiss)\b/,
  grief: /\b(grief|grieving|mourning)\b/,
  hackers: /\b(hackers?|cyberspace)\b/,
  immigration: /\b(immigra|emigra|refugees?\b)/,
  marriage: /\b(marriage|matrimony|wedding anniversary)\b/,
  mountaineering: /\b(mountaineer|climbers?\b|everest\b)/,
  murder: /\b(murders?|murdered|homicide)\b/,
  orphans: /\borphan/,
  'other planets': /\b(interstellar|galactic|(alien|desert|distant) planets?)\b/,
  pirates: /\bpirates?\b/,
  prison: /\b(prison|death row)\b/,
  race: /\b(racism|racist|segregat|civil rights)/,
  rebellion: /\b(rebellion|uprising|rebels)\b/,
  revenge: /\b(revenge|vengeance|avenge)/,
  robots: /\b(robots?|androids?)\b/,
  'school life': /\b((high|middle|boarding) school|classmates?)\b/,
  sisters: /\bsisters\b/,
  slavery: /\b(slavery|slaves?)\b/,
  'small towns': /\bsmall.town\b/,
  'social class': /\b(social class|high society|aristocracy|(working|upper).class)\b/,
  'the courtroom': /\b(courtroom|on trial|defense attorney|prosecutor)\b/,
  'the gods': /\b(gods|goddess)\b/,
  'the sea': /\b(shipwreck|whaling|at sea\b|high seas|seafaring)/,
  'the throne': /\bthrone\b/,
  totalitarianism: /\b(totalitarian|dictatorship|police state)/,
  wizards: /\b(wizard|sorcerer|sorceress)/,
};

/** Returns the motifs that `description` mentions at least `minMentionCount` times. */
export function findMotifs(description: string | null, minMentionCount = 1): string[] {
  const text = (description ?? '').slice(0, MAX_DESCRIPTION_LENGTH).toLowerCase();
  return Object.entries(MOTIF_PATTERNS)
    .filter(([, pattern]) => (text.match(new RegExp(pattern, 'g'))?.length ?? 0) >= minMentionCount)
    .map(([motif]) => motif);
}
