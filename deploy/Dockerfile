# The build context is the repository root. __tests__/release.test.ts replays the `RUN npm` and
# `COPY --from` lines, so keep each on one line.
FROM node:20-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci
ARG EXPO_PUBLIC_MAPBOX_TOKEN
RUN npm run build
RUN npm ci --omit=dev --workspace apps/backend --include-workspace-root

FROM node:20-bookworm-slim
WORKDIR /app
ENV NODE_ENV=production MEDIA_DIR=/data/media
COPY --from=build /app/package.json package.json
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/apps/backend/package.json apps/backend/package.json
COPY --from=build /app/apps/backend/node_modules apps/backend/node_modules
COPY --from=build /app/apps/backend/content apps/backend/content
COPY --from=build /app/apps/backend/migrations apps/backend/migrations
COPY --from=build /app/apps/backend/dist apps/backend/dist
COPY --from=build /app/apps/mobile/dist/web apps/mobile/dist/web
COPY --from=build /app/deploy/gateways deploy/gateways
RUN mkdir -p /data/media && chown node:node /data/media
USER node
EXPOSE 4000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:4000/readyz').then(({ ok }) => process.exit(ok ? 0 : 1))"]
# Not `npm start`, whose shell may not forward SIGTERM.
CMD ["node", "--enable-source-maps", "apps/backend/dist/index.js"]
