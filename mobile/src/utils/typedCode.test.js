import { typedCode } from "./typedCode";

test.each([
    ["a digit", "12", "123", "123"],
    ["a deletion", "123", "12", "12"],
    ["a letter", "12", "12a", "12"],
    ["a seventh digit", "123456", "1234567", "123456"],
    ["Devanagari digits", "", "२४६८१०", "246810"],
    ["a spaced paste", "", "246 810", "246810"],
    ["a paste after some typing", "12", "12246810", "246810"],
    ["an autofill that starts like the typing", "24", "246810", "246810"],
    ["the whole SMS", "", "Valid for 5 minutes: 246810 is your code. Call 18000000000", "246810"],
    ["the whole SMS after some typing", "1", "1246810 is your code for 5 minutes", "246810"],
])("%s", (_name, before, text, code) => {
    expect(typedCode(before, text)).toBe(code);
});
