import { isElement, isText } from "./elements";

/** Wording that a site uses to address a blocked visitor, and an author rarely does. */
const DEMAND_PATTERN = new RegExp(
  [
    "(?:^|please |you (?:need to|must|have to) )(?:enable|turn on|activate|allow|accept) (?:all |our |the use of )?(?:javascript|js|cookies)",
    "javascript (?:is|must be|needs to be|has been) (?:currently )?(?:disabled|required|enabled|turned off|not (?:enabled|available))",
    "(?:site|page|app|application) (?:requires|needs) javascript|work(?: properly)? without javascript enabled",
    "(?:we|partners|site) uses? cookies|(?:agree|consent) to (?:our|the) use of cookies",
    "checking (?:your browser|if the site connection)|verify(?:ing)? (?:that )?you are (?:a )?human",
    "(?:verwenden|verwendet|nutzen) cookies|aktivieren sie javascript|javascript aktivieren",
    "utilis(?:ons|e) des cookies|activer (?:le )?javascript",
    "(?:utilizamos|usamos|utiliza|utilizziamo|gebruiken) (?:i )?cookies?|(?:activa|habilita|ative)r? (?:o )?javascript",
    "включите javascript|javascript ?を有効|启用 ?javascript",
  ].join("|"),
  "im",
);
const TOPIC_PATTERN =
  /cookie|javascript|browser|consent|privacy|accept|reject|continue|personali[sz]|partners|settings|preferences|enable|reload|refresh|security|human|your (?:experience|data|device|choices?)|zustimm|datenschutz|navigateur|navegador|acept/i;

const MAX_NOTICE_LENGTH = 2000;
const MIN_NOTICE_SHARE = 0.5;

/** Returns true if any text under `node` asks to accept cookies, enable JavaScript or the like. */
export function hasAccessDemand(node: Node): boolean {
  if (isText(node)) return DEMAND_PATTERN.test(node.data.trim());
  return isElement(node) && [...node.childNodes].some(hasAccessDemand);
}

/** Returns true if `text` mostly asks to accept cookies, enable JavaScript or pass a bot check. */
export function isAccessNotice(text: string): boolean {
  if (text.length > MAX_NOTICE_LENGTH) return false;
  const sentences = text.split(/[.!?]\s+|[\n。]/).map((sentence) => sentence.trim());
  const noticeLength = sentences.filter((sentence) => TOPIC_PATTERN.test(sentence)).join("").length;
  return (
    sentences.some((sentence) => DEMAND_PATTERN.test(sentence)) &&
    noticeLength >= sentences.join("").length * MIN_NOTICE_SHARE
  );
}
