FROM node:22-slim AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build

FROM node:22-slim
WORKDIR /app
ENV NODE_ENV=production
COPY package.json package-lock.json ./
COPY contract/package.json contract/
COPY backend/package.json backend/
RUN npm ci --omit=dev --workspace backend
COPY backend/migrations backend/migrations
COPY --from=build /app/backend/dist backend/dist
COPY --from=build /app/mobile/dist/web mobile/dist/web
USER node
EXPOSE 4000
CMD ["node", "backend/dist/server.js"]
