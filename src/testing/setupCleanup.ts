import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own hook yields to the event loop before it unmounts, which lets a pending timer, such as the tab
// navigator's, update a component outside `act`. This hook is registered first and unmounts without that gap.
afterEach(cleanupAsync);
