import escapeHtml from "escape-html";

export class Markup {
  constructor(readonly source: string) {}
}

type Slot = Markup | string | number | undefined;

function fill(slot: Slot): string {
  return slot instanceof Markup ? slot.source : escapeHtml(String(slot ?? ""));
}

/** A template in which every value is escaped unless it is itself such a template. */
export function html(parts: TemplateStringsArray, ...slots: Slot[]): Markup {
  return new Markup(String.raw({ raw: parts }, ...slots.map(fill)));
}
