import express, { type Express } from 'express';
import sharp from 'sharp';

import { escapeXml } from '@formats/xml';

import { COVER_ART } from '../sample/coverArt';

export const BLOGS_HOSTNAME = 'blogs.test';

interface Post {
  title: string;
  ageHours: number;
  /** The feed has the first, and the post's page has all. */
  paragraphs: string[];
}

const BLOGS: Record<string, { title: string; art: string; posts: Post[] }> = {
  type: {
    title: 'Type Notes',
    art: 'paper',
    posts: [
      {
        title: 'Why the paragraph indent refuses to die',
        ageHours: 2,
        paragraphs: [
          'A short history of the smallest piece of page design.',
          'Early printers left a gap at the start of each paragraph for somebody to paint a red mark in. The presses ran faster than the painters, the books went out with the gaps still empty, and readers found that the gap did the job alone.',
          'Five centuries later the blank line has taken over the screen. It costs a whole line, and it cannot be seen at the top of a page. The indent costs one letter.',
        ],
      },
      {
        title: 'Reading at arm’s length',
        ageHours: 70,
        paragraphs: [
          'What line length does to the pace of a sentence.',
          'A short line hurries you, and a long one loses you on the way back. A phone has room for about forty letters, which is why everything on it sounds a little out of breath.',
        ],
      },
    ],
  },
  field: {
    title: 'Field Journal',
    art: 'birds',
    posts: [
      {
        title: 'A winter count of estuary birds',
        ageHours: 26,
        paragraphs: [
          'Four mornings, one notebook and a great many dunlin.',
          'The hide was colder than the marsh. By the third day I could tell a hundred birds from two hundred at a glance, and could no longer feel the pencil.',
        ],
      },
      {
        title: 'The hedge as a calendar',
        ageHours: 120,
        paragraphs: [
          'What flowers first, and what that tells you.',
          'Hazel, then blackthorn, then may, then elder. The order never changes, but the dates have moved by a fortnight since my mother began writing them on the shed door.',
        ],
      },
    ],
  },
};

const START_TIME_MS = Date.now();

function renderItem({ title, ageHours, paragraphs }: Post, index: number): string {
  const date = new Date(START_TIME_MS - ageHours * 3_600_000).toUTCString();
  return `<item><title>${escapeXml(title)}</title><link>posts/${index}</link><guid>${index}</guid>
<pubDate>${date}</pubDate><description>${paragraphs[0]}</description></item>`;
}

function renderPage(slug: string, title: string, main: string): string {
  return `<!doctype html><html lang="en"><head><title>${title}</title>
<link rel="alternate" type="application/rss+xml" href="/${slug}/feed.xml"></head>
<body><nav><a href="/">Home</a> <a href="/">Subscribe now</a></nav>${main}<footer>All rights reserved</footer></body></html>`;
}

/** Two sites, /type/ and /field/, each with an RSS feed. Express answers conditional requests. */
export function createBlogsApp(): Express {
  const app = express();
  for (const [slug, { title, art, posts }] of Object.entries(BLOGS)) {
    app.get(`/${slug}/`, (_request, response) => {
      response.send(renderPage(slug, title, `<h1>${title}</h1>`));
    });

    app.get(`/${slug}/feed.xml`, (_request, response) => {
      const channel = `<title>${title}</title><language>en</language>${posts.map(renderItem).join('')}`;
      response
        .type('application/rss+xml')
        .send(`<rss version="2.0"><channel>${channel}</channel></rss>`);
    });

    app.get(`/${slug}/posts/:index`, ({ params }, response) => {
      const post = posts[Number(params.index)];
      const body = post.paragraphs.map(paragraph => `<p>${paragraph}</p>`).join('');
      response.send(
        renderPage(
          slug,
          post.title,
          `<article><p><img src="../picture.jpg" alt=""></p>${body}</article>`,
        ),
      );
    });

    app.get(`/${slug}/picture.jpg`, async (_request, response) => {
      const { background, drawing } = COVER_ART[art];
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 480 600 340">${drawing}</svg>`;
      response
        .type('jpg')
        .send(await sharp(Buffer.from(svg)).flatten({ background }).jpeg().toBuffer());
    });
  }
  return app;
}
