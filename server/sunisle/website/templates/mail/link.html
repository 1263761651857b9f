<!doctype html>
<html lang="{{ language }}">
<body style="margin: 0; padding: 32px 16px; background: #f6f1e7; color: #22272b; font: 16px/1.55 system-ui, sans-serif">
  <div style="max-width: 440px; margin: auto; padding: 28px; border-radius: 18px; background: #fffdf9">
    <h1 style="margin: 0; font: 600 24px Bitter, Georgia, serif">{{ subject }}</h1>
    <p>{{ text }}</p>
    <p style="margin: 28px 0">
      <a href="{{ url }}" style="padding: 13px 24px; border-radius: 24px; background: #1b6a8f; color: #fff; font-weight: 600; text-decoration: none">{{ action }}</a>
    </p>
    <p style="margin: 0; color: #62666a; font-size: 14px">{{ footer }}</p>
  </div>
</body>
</html>
