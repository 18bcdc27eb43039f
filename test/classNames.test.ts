// The browser preview accepts any CSS, and a phone silently ignores what NativeWind cannot convert.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

/** Recognises class names outside a className attribute, as in a table of variants. */
const classListPattern = /^(bg|text|border|rounded|font)-|^(gap|min-[hw]|[hw]|[pm][xytblr]?)-\d/;

function isClassNameValue(node: ts.Node): boolean {
  const { parent } = node;
  if (ts.isJsxAttribute(parent)) {
    return /className$/i.test(parent.name.getText());
  }
  const isOperandOfValue =
    ts.isJsxExpression(parent) ||
    ts.isConditionalExpression(parent) ||
    (ts.isCallExpression(parent) && parent.expression.getText() === 'clsx') ||
    (ts.isBinaryExpression(parent) && /^(&&|\|\||\?\?)$/.test(parent.operatorToken.getText()));
  return isOperandOfValue && isClassNameValue(parent);
}

function findClassNames(node: ts.Node): string[] {
  if (ts.isStringLiteral(node) && (isClassNameValue(node) || classListPattern.test(node.text))) {
    return node.text.split(/\s+/).filter(Boolean);
  }
  // An interpolated class name is never compiled, so it is reported as it is written.
  if (ts.isTemplateExpression(node) && isClassNameValue(node)) {
    return [node.getText()];
  }
  return node.getChildren().flatMap(findClassNames);
}

function readUsedClassNames(): string[] {
  const classNames = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => {
      const text = readFileSync(path.join('src', file), 'utf8');
      return findClassNames(ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true));
    });
  return [...new Set(classNames)];
}

function compileNativeRules(): ReturnType<typeof cssToReactNativeRuntime>['rules'] {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  return cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] })
    .rules;
}

it('compiles every class name in src/ to a native style', () => {
  const rules = compileNativeRules();
  const classNames = readUsedClassNames();

  const unsupportedClassNames = classNames.filter((className) => {
    const rule = rules?.[className];
    return !rule || Boolean(rule.warnings?.length);
  });

  expect(classNames).toContain('flex-1');
  expect(unsupportedClassNames).toEqual([]);
});
