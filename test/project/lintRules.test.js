import { Linter } from 'eslint';
import eslintConfig from '../../eslint.config';

function listViolatedRules(filePath, source) {
    return new Linter().verify(source, eslintConfig, filePath).map((message) => message.ruleId);
}

test.each([
    ['services/example.js', 'fetch("/");', 'no-restricted-globals'],
    ['reader/page/example.js', 'self.fetch("/");', 'no-restricted-properties'],
    ['device/example.js', 'new WebSocket("/");', 'no-restricted-globals'],
    ['screens/Example.js', 'console.log(1);', 'no-console'],
    ['screens/Example.js', 'export { Modal } from "react-native";', 'no-restricted-imports'],
    ['screens/Example.js', 'import "../database/tables";', 'no-restricted-imports'],
    ['components/cards/Example.js', 'import "../../device";', 'no-restricted-imports'],
    ['services/example.js', 'import "../dev/standIns/appState";', 'no-restricted-imports'],
    ['rules/example.js', 'import "react";', 'no-restricted-imports'],
    ['rules/example.js', 'Date.now();', 'no-restricted-syntax'],
    ['rules/example.js', 'new Intl.Segmenter();', 'no-restricted-properties'],
])('%s may not contain %s', (filePath, source, expectedRule) => {
    expect(listViolatedRules(filePath, source)).toContain(expectedRule);
});
