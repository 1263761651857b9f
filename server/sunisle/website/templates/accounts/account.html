{% extends "base.html" %}
{% block title %}{{ t('navigation.account') }}{% endblock %}
{% block width %}medium{% endblock %}
{% block content %}
{{ ui.page_heading(t('navigation.account'), t('account.subtitle')) }}
<ul class="card list">
  <li class="row wrap">
    <span class="icon-badge">{{ ui.icon('user') }}</span>
    <div class="grow row-text">
      <h3>{{ user.email }}</h3>
      <p class="secondary">{{ t('account.roles.' ~ user.role) }}</p>
    </div>
    <form class="row-action" method="post" action="/account/logout">
      {{ ui.csrf_input() }}<button class="button tinted">{{ t('account.log_out') }}</button>
    </form>
  </li>
  <li class="row wrap">
    <span class="icon-badge">{{ ui.icon('lock') }}</span>
    <div class="grow row-text">
      <h3>{{ t('fields.password') }}</h3>
      <p class="secondary">{{ t('account.password_text') }}</p>
    </div>
    <a class="button tinted row-action" href="/account/forgot-password">{{ t('account.change_password') }}</a>
  </li>
  <li class="row wrap">
    <span class="icon-badge">{{ ui.icon('globe') }}</span>
    <div class="grow row-text">
      <h3>{{ t('account.sessions') }}</h3>
      <p class="secondary">{{ t('account.session_count', count=session_count) }}</p>
    </div>
    <form class="row-action" method="post" action="/account/logout-everywhere">
      {{ ui.csrf_input() }}<button class="button tinted accent-red">{{ t('account.log_out_everywhere') }}</button>
    </form>
  </li>
</ul>
{% endblock %}
