// Metro serves a module that `import()` names only if it is inside this project root.
export { createNativeServices } from '@/native/create-native-services';
