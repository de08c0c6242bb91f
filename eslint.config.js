import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.{test,spec,perf}.{ts,tsx}", "**/testing/**"];
const PHONE_FILES = ["apps/mobile/**/*.{ts,tsx}", "packages/domain/**/*.ts"];

const DEV_IMPORTS = {
  group: ["@novosel/dev-*", "@novosel/e2e", "**/dev/**"],
  message: "apps/ and packages/ must not depend on development tooling.",
};

const METHODS_MISSING_IN_HERMES = [
  "toSorted",
  "toReversed",
  "toSpliced",
  "groupBy",
].map((property) => ({
  property,
  message: "Hermes does not provide this method.",
}));

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    ".data/",
    "apps/mobile/{android,ios}/",
    "test-results/",
  ]),
  {
    files: ["{apps/mobile,dev/preview}/**"],
    extends: [expoConfig],
    // tsc already resolves every import; these rules repeat that work slowly.
    rules: { "import/namespace": "off", "import/no-unresolved": "off" },
  },
  { files: ["**/*.{ts,tsx}"], extends: [typescript.configs.strict] },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/array-type": "off",
      "@typescript-eslint/no-extraneous-class": [
        "error",
        { allowWithDecorator: true },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["{apps,packages}/*/src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-unsafe-assignment": "error",
      "@typescript-eslint/no-unsafe-member-access": "error",
      "@typescript-eslint/no-unsafe-return": "error",
    },
  },
  {
    files: ["{apps,packages}/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": ["error", ...METHODS_MISSING_IN_HERMES],
    },
  },
  {
    files: ["apps/mobile/src/**/*.{ts,tsx}"],
    ignores: ["apps/mobile/src/theme/**", ...TEST_FILES],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])",
          message:
            "Text outside <Text> throws on a phone, also a single space.",
        },
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Take colours from src/theme.",
        },
        {
          selector:
            "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message:
            "The browser preview hands in device adapters; the app has no web branch.",
        },
      ],
    },
  },
  {
    files: ["apps/mobile/src/offline/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [DEV_IMPORTS], paths: ["react", "react-native"] },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: { "@typescript-eslint/no-non-null-assertion": "off" },
  },
);
