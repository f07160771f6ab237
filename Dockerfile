FROM node:24-slim AS build
WORKDIR /checkout
COPY . .
RUN npm ci --workspace apps/api --workspace packages --include-workspace-root
RUN npm run build

FROM node:24-slim
WORKDIR /srv/isego
COPY --from=build /checkout/apps/api/dist .
RUN npm ci --omit=dev && npm cache clean --force
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
EXPOSE 4000
USER node
CMD ["node", "--max-old-space-size=512", "bin/server.js"]
