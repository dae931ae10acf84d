// Node's own parser makes objects outside Jest's sandbox, and those never equal the app's.
Response.prototype.json = async function json(this: Response): Promise<unknown> {
  return JSON.parse(await this.text());
};
