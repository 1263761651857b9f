import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

configure({ asyncUtilTimeout: 10_000 });
fc.configureGlobal({ seed: 20270111 });
