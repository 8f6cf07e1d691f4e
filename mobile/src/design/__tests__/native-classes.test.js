// A browser applies classes that nativewind drops or misreads on a phone.
import { findMatches, readSource } from "../../../jest/source-files";

const { rules } = require("../../../../.cache/native-stylesheet.json");

const source = readSource("mobile/src");
const splitWords = (text) => text.split(/\s+/).filter(Boolean);

// A string outside a className prop is a class list if it has a hyphenated class.
const classNames = [
  ...findMatches(source, /[cC]lassName="([^"]*)"/g),
  ...findMatches(source, /[cC]lassName={`([^`]*)`/g).map((text) => text.replace(/\${[^}]*}/g, "")),
  ...findMatches(source, /"([^"\n]*)"/g).filter((text) =>
    splitWords(text).some((word) => word.includes("-") && word in rules)
  )
].flatMap(splitWords);

const getDeclarations = (className) => (rules[className]?.n ?? []).flatMap((rule) => rule.d ?? []);

test("each class compiles to a native style without a warning", () => {
  const isDropped = (name) =>
    getDeclarations(name).length === 0 || rules[name].warnings?.length > 0;

  expect(classNames).toEqual(expect.arrayContaining(["flex-row", "min-h-11", "text-danger"]));
  expect(classNames.filter(isDropped)).toEqual([]);
});

test("no class names a physical side, or a logical one that a phone misreads", () => {
  const physicalSide =
    /^-?([mp][lr]|left|right|border-[lr]|rounded-[tb]?[lr]|space-x)(-|$)|-reverse$/;
  const misreadSide = /^(rtl:|ltr:)|^(border-[se]|text-(start|end)|rounded-(es|se))(-|$)/;

  expect(classNames.filter((name) => physicalSide.test(name) || misreadSide.test(name))).toEqual(
    []
  );
});

test("no class sets a CSS variable, which remounts a view that gains it", () => {
  expect(classNames.filter((name) => rules[name]?.variables)).toEqual([]);
});
