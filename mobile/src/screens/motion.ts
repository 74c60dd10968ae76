// Every view that needs reanimated loads through this one import(). The bundler would put a library that two
// lazy chunks share into the first load.
export { Flourish } from "./trophies/Flourish";
export { SwipeArea } from "./inbox/SwipeArea";
