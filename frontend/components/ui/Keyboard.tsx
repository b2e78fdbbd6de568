export { KeyboardAvoidingView as AboveKeyboard, KeyboardProvider } from 'react-native-keyboard-controller';
