import PhoneFormData from "react-native/Libraries/Network/FormData";

// As React Native does at start-up. Import this first: axios notes the global when it loads.
globalThis.FormData = PhoneFormData;
