export default {
  input: './server/openapi.yaml',
  output: 'src/api/generated',
  plugins: ['@hey-api/typescript', { name: 'zod', dates: { offset: true } }],
};
