FROM node:22-slim AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY packages packages
COPY apps/api apps/api
RUN npm ci --workspace apps/api --include-workspace-root && npm run build
RUN npm ci --workspace apps/api --omit dev

FROM node:22-slim
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/apps/api/package.json apps/api/
COPY --from=build /app/apps/api/dist apps/api/dist
COPY --from=build /app/apps/api/migrations apps/api/migrations
RUN install -d -o node /var/lib/tiebeam/media
USER node
EXPOSE 3000
CMD ["node", "--enable-source-maps", "apps/api/dist/index.js"]
