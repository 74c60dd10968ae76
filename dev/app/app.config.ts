import product from "@lullakin/mobile/app.json";

// The product's own configuration, under another id so that both builds can be on one phone.
const inherited = JSON.stringify(product.expo)
  .replaceAll("./assets/", "../../mobile/assets/")
  .replaceAll('"app.lullakin"', '"app.lullakin.dev"');

export default { ...(JSON.parse(inherited) as object), name: "Lullakin Dev", slug: "lullakin-dev" };
