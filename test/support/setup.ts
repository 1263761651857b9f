import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

configure({ asyncUtilTimeout: 10_000 });
fc.configureGlobal({ seed: 20270111 });

// react-native-modal reads this deprecated export, which warns on its first use only.
const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
void require('react-native').InteractionManager;
warn.mockRestore();
