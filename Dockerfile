FROM node:24-slim AS studio
WORKDIR /app
COPY . .
RUN npm ci --ignore-scripts --workspace @coach/studio && npm run build --workspace @coach/studio

FROM node:24-slim
ENV NODE_ENV=production
WORKDIR /app
COPY . .
RUN npm ci --ignore-scripts --omit dev --workspace @coach/server
COPY --from=studio /app/apps/studio/dist apps/studio/dist
USER node
EXPOSE 3000
CMD ["node", "--import", "tsx", "apps/server/src/main.ts"]
