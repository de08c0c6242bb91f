<?xml version="1.0" encoding="UTF-8"?>
<realty-feed xmlns="http://webmaster.yandex.ru/schemas/feed/realty/2010-06">
  <offer internal-id="2041">
    <type>продажа</type>
    <category>квартира</category>
    <building-name>Речной квартал</building-name>
    <building-section>Корпус 2</building-section>
    <location>
      <district>Нагатинский Затон</district>
      <address>Москва, Речная улица, 4</address>
      <apartment>31</apartment>
    </location>
    <sales-agent><phone>+7 495 000-00-02</phone></sales-agent>
    <price><value>15400000</value><currency>RUB</currency></price>
    <area><value>56.8</value><unit>кв. м</unit></area>
    <kitchen-space><value>12.5</value><unit>кв. м</unit></kitchen-space>
    <rooms>2</rooms>
    <floor>5</floor>
    <floors-total>22</floors-total>
    <built-year>2028</built-year>
    <ready-quarter>2</ready-quarter>
    <image tag="plan">images/plan-two-rooms.svg</image>
  </offer>
</realty-feed>
