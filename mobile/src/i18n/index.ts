import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { assignments } from "./en/assignments";
import { calendar } from "./en/calendar";
import { care } from "./en/care";
import { chat } from "./en/chat";
import { children } from "./en/children";
import { common } from "./en/common";
import { groups } from "./en/groups";
import { home } from "./en/home";
import { inbox } from "./en/inbox";
import { joining } from "./en/joining";
import { members } from "./en/members";
import { offline } from "./en/offline";
import { oss } from "./en/oss";
import { settings } from "./en/settings";
import { trophies } from "./en/trophies";
import { welcome } from "./en/welcome";

const en = {
  assignments,
  calendar,
  care,
  chat,
  children,
  common,
  groups,
  home,
  inbox,
  joining,
  members,
  offline,
  oss,
  settings,
  trophies,
  welcome,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

// i18next would fill a "{{placeholder}}" inside someone's text. Their braces travel as NUL, which no text holds.
void i18n
  .use(initReactI18next)
  .use({ type: "postProcessor", name: "braces", process: (text: string) => text.replaceAll("\0", "{") })
  .init({
    lng: "en",
    defaultNS: "common",
    resources: { en },
    interpolation: { escape: (value) => String(value).replaceAll("{", "\0") },
    postProcess: "braces",
    showSupportNotice: false,
  });
